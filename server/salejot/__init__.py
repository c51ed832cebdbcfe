"""The Salejot accounts server."""
