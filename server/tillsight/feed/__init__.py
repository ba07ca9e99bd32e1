"""The data feed: CSV files of the store management system, imported into the fact tables."""
