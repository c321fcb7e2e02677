{% extends "core/page.html" %}
{% load static %}
{% block head %}<link rel="stylesheet" href="{% static 'account_data/my_data.css' %}">{% endblock %}
