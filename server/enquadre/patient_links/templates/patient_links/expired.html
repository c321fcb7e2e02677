{% extends "patient_links/notice.html" %}
{% load i18n %}
{% block heading %}{% translate "This link <em>has expired</em>" %}{% endblock %}
{% block explanation %}{% translate "A link is valid for 7 days. Ask your psychologist for a new one." %}{% endblock %}
