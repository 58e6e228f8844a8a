"""Hosts of the test network, as plain classes that the tests and the benchmarks share."""
