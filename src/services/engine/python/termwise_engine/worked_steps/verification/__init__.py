"""Tests the last line of a solution against its problem, without any rule."""
