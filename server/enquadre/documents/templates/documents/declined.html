{% extends "patient_links/notice.html" %}
{% load i18n %}
{% block heading %}{% translate "Document <em>declined</em>" %}{% endblock %}
{% block explanation %}
  {% blocktranslate trimmed with author=content.author_name %}
    We have told {{ author }} that you did not sign. If something needs to change, ask for a new version.
  {% endblocktranslate %}
{% endblock %}
