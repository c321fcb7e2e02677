{% extends "patient_links/notice.html" %}
{% load i18n %}
{% block heading %}{% translate "This link was <em>already used</em>" %}{% endblock %}
{% block explanation %}{% translate "Your answer was received. For your privacy, it is not shown again here." %}{% endblock %}
