"""Signatures for the functions whose own say too little, most often `*args`.

Parameters are separated by semicolons, and the first one receives the selection. `*name` takes
several values, `name?` is optional, `name=text` is prefilled, `name!` is a required keyword, and
`name:` is a keyword option followed by its default. In a prefill, `$variable` and `$variables`
stand for those of the selection, and `$unused_n` for `n`, or another name if that one is in use.
`$variable_s_p` prefers the customary names `s` and `p`, if the selection has one.
"""

_SIGNATURE_GROUPS = {
    "product Product summation Sum": "term; *limits=($variable_k_j_n_m, 1, $unused_n)",
    "integrate Integral diff Derivative": "f; *variables=$variable",
    "factor": "f; modulus:; extension:; gaussian:false; deep:false",
    "groebner GroebnerBasis": "polynomials; *variables=$variables; order:lex",
    "linsolve nonlinsolve solve_poly_system": "equations; *variables=$variables",
    "linear_eq_to_matrix solve_triangulated": "equations; *variables=$variables",
    "solve_linear_system": "augmented matrix; *variables",
    "nsolve": "equation; variable=$variables; starting value=1",
    "solveset": "equation; variable=$variable; domain=Reals",
    "checksol": "equation; variable=$variable; solution",
    "dsolve": "equation; ics:; func:; hint:default",
    "rsolve": "equation; sequence?; initial values?",
    "cross dot": "vector; other vector",
    "GramSchmidt": "vectors; orthonormal:false",
    "project": "vector; onto vector",
    "checkodesol": "equation; solution; func:",
    "euler_equations": "Lagrangian; coordinates?; variables?",
    "degree": "polynomial; variable=$variable",
    "discriminant roots LC LM LT monic": "polynomial; *variables=$variable",
    "div rem quo pdiv prem pquo resultant": "f; g; *variables=$variable",
    "gcd lcm": "f; g",
    "apart": "f; variable=$variable; full:false",
    "collect": "expr; variables=$variable",
    "rcollect": "expr; *variables=$variable",
    "nsimplify": "number; constants:; tolerance:; rational:",
    "idiff": "expr; dependent variable=y; independent variable=x; order?",
    "jacobian": "matrix; variables=[$variables]",
    "hessian derive_by_array": "f; variables=[$variables]",
    "residue": "f; variable=$variable_z_s; point=0",
    "limit Limit": "f; variable=$variable; point=0",
    "gruntz": "f; variable=$variable; point=oo",
    "Subs": "expr; variable=$variable; value",
    "fourier_series": "f; interval=($variable, -pi, pi)",
    "sequence SeqFormula SeqPer": "term; limits=($variable_n_k, 0, oo)",
    "Curve": "coordinates; limits=($variable_t, 0, 1)",
    "Order O": "expr; limit?",
    "laplace_transform": "f; variable=$variable_t; new variable=$unused_s; noconds:false",
    "LaplaceTransform": "f; variable=$variable_t; new variable=$unused_s",
    "MellinTransform": "f; variable=$variable; new variable=$unused_s",
    "mellin_transform": "f; variable=$variable; new variable=$unused_s; noconds:false",
    "inverse_laplace_transform": "F; variable=$variable_s_p; new variable=$unused_t",
    "InverseLaplaceTransform": "F; variable=$variable_s_p; new variable=$unused_t; plane=0",
    "inverse_mellin_transform": "F; variable=$variable_s; new variable=$unused_x; strip=(0, oo)",
    "InverseMellinTransform": "F; variable=$variable_s; new variable=$unused_x; from=0; to=oo",
    "fourier_transform sine_transform cosine_transform FourierTransform SineTransform "
    "CosineTransform": "f; variable=$variable; new variable=$unused_k",
    "inverse_fourier_transform inverse_sine_transform inverse_cosine_transform "
    "InverseFourierTransform InverseSineTransform InverseCosineTransform": (
        "F; variable=$variable_k_omega_xi_nu_w_s; new variable=$unused_x"
    ),
    "hankel_transform HankelTransform": (
        "f; variable=$variable_r_rho; new variable=$unused_k; order=0"
    ),
    "inverse_hankel_transform InverseHankelTransform": (
        "F; variable=$variable_k; new variable=$unused_r; order=0"
    ),
    "CRootOf ComplexRootOf RootOf rootof": "polynomial; index=0",
    "RootSum": "polynomial; function?",
    "log ln": "x; base?",
    "root": "x; n",
    "real_root": "x; n=3",
    "exp_polar": "x",
    "Matrix Array": "entries",
    "Transpose Adjoint DiagonalMatrix DiagonalOf Inverse rref": "matrix",
    "BlockMatrix": "rows of blocks",
    "lerchphi": "z; s; a",
    "betainc betainc_regularized": "a; b; x1; x2",
    "meijerg": "a; b; z",
    "Implies": "premise; conclusion",
    "ITE": "condition; if true; if false",
    "Piecewise": "value and condition; *other cases=(0, True)",
    "Range": "start; stop?; step?",
    "imageset ImageSet": "function; *sets",
    "Indexed": "base; *indices",
    "eye": "size",
    "zeros ones": "rows; columns?",
    "jordan_block": "size; eigenvalue",
    "banded": "size; diagonals",
    "reshape": "matrix; *new shape",
    "inv_mod": "matrix; modulus",
    "subs": "expr; old=$variable; new",
    "doit evalf": "expr",
    "solve": "equation; *variables=$variable",
    "galois_group": "polynomial",
    "is_convex": "f; *variables=$variable; domain:Reals",
    "Lambda": "variable; expr",
    "permutedims": "array; axes",
    "tensorcontraction tensordiagonal": "array; *axes=(0, 1)",
    "sqf_norm": "polynomial; extension!",
    "elementary_row_op": "matrix; row!; k!",
    "elementary_col_op": "matrix; col!; k!",
    "homogeneous_order": "expr; *variables=$variables",
    "not_empty_in": "set; *variables=$variable",
    "solve_linear_system_LU": "augmented matrix; variables",
    "Circle": "center; radius",
    "Ellipse": "center; horizontal radius; vertical radius",
    "Parabola": "focus; directrix",
    "Line Ray Segment Line2D Line3D Ray2D Ray3D": "point; other point",
    "Plane": "point; second point; third point",
    "Quaternion": "a; b=0; c=0; d=0",
    "symmetric_poly": "degree; *variables=x, y, z",
    "interpolating_poly": "n; x=x",
}

SIGNATURES = {
    name: signature for names, signature in _SIGNATURE_GROUPS.items() for name in names.split()
}
