"""The faulty rules, one table for each topic."""
