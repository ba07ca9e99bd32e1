"""Turns a CSV file, as a program or a spreadsheet wrote it, into validated rows or errors."""
