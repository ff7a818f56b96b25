"""The SymPy side of Termwise: builds objects from requests, computes, and prints source."""
