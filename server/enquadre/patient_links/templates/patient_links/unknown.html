{% extends "patient_links/notice.html" %}
{% load i18n %}
{% block heading %}{% translate "Link <em>not found</em>" %}{% endblock %}
{% block explanation %}{% translate "Check that the address is complete, or ask your psychologist for a new link." %}{% endblock %}
