{% extends "core/page.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "Your answers <em>were sent</em>" %}</h1>
  <p class="card">
    {% blocktranslate trimmed with psychologist=account.name %}
      Thank you for your trust. They are now with {{ psychologist }}, and you can close this page.
    {% endblocktranslate %}
  </p>
  {% if form.indicates_risk %}
    <p class="card">
      {% translate "What you shared matters. If there is danger now, do not wait for the session: reach someone you trust, or call a number below." %}
    </p>
  {% endif %}
  {% include "records/anamnesis_help.html" %}
{% endblock %}
