{% extends "core/page.html" %}
{% load i18n static %}
{% block head %}<link rel="stylesheet" href="{% static 'assessments/scale.css' %}">{% endblock %}
{% block content %}
  <h1>{% translate "Thank you <em>for answering</em>" %}</h1>
  <p class="secondary">
    {% blocktranslate trimmed with name=account.name %}
      Your answers were sent to {{ name }}, who will talk about them with you.
    {% endblocktranslate %}
  </p>
  {% if form.indicates_risk %}
    <section class="card">
      <h2>{% translate "You can talk to someone now" %}</h2>
      {% translate "If you are thinking about hurting yourself, do not wait for your next session. Call for support, or tell someone you trust." %}
      <a class="button" href="tel:188">{% translate "Call CVV 188" %}</a>
      <a class="button secondary" href="tel:192">{% translate "Call SAMU 192" %}</a>
    </section>
  {% else %}
    {% include "patient_links/crisis_numbers.html" %}
  {% endif %}
  {% include "assessments/safety_notice.html" %}
{% endblock %}
