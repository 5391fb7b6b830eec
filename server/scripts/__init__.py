"""Checks that run the server as an operator does, on loopback ports."""
