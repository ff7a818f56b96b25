"""Signs, zeros and breakpoints of real functions, and the cells between them."""
