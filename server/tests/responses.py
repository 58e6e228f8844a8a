"""Reads the API's error responses."""


def get_error(response):
    """Return the status code and the error code."""
    return response.status_code, response.json["error"]["code"]


def get_field_errors(response):
    return response.json["error"]["fields"]
