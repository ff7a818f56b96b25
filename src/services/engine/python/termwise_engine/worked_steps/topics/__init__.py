"""The rules of each topic, and the methods that order them."""
