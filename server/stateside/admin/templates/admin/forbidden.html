{% extends "web/error.html" %}

{% set title = "Editors only" %}
{% set message = "This account can't write posts. Ask the operator for the editor role." %}
