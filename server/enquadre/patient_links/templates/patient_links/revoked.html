{% extends "patient_links/notice.html" %}
{% load i18n %}
{% block heading %}{% translate "This link is <em>no longer valid</em>" %}{% endblock %}
{% block explanation %}{% translate "If you received a newer link, use that one. Otherwise, ask your psychologist for another." %}{% endblock %}
