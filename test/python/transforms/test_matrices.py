from engine_requests import describe_transform


def test_eigenvectors_exclude_the_values_that_add_one():
    assert describe_transform("eigenvectors", "Matrix([[2, a], [0, 2]])") == (
        "[(2, Matrix([[1], [0]]))] if a != 0"
    )


def test_refuses_the_transpose_of_undeclared_symbols():
    assert describe_transform("expand", "(A*B).T") == (
        "refused: Declare A and B as matrices in Symbols first"
    )


def test_reverses_the_factors_of_a_transposed_product():
    assert describe_transform("expand", "(A*B).T", {"A": "matrix", "B": "matrix"}) == "B.T*A.T"
