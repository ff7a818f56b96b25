"""Names a mistake by finding the faulty rule that gives the student's line."""
