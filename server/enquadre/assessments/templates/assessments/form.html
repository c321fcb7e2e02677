{% extends "core/page.html" %}
{% load i18n static %}
{% block head %}<link rel="stylesheet" href="{% static 'assessments/scale.css' %}">{% endblock %}
{% block content %}
  <h1>{% translate "How have you <em>been feeling?</em>" %}</h1>
  <p class="secondary">
    {% blocktranslate trimmed with name=account.name minutes=form.scale.duration_minutes %}
      {{ name }} asked you to answer this questionnaire. It takes about {{ minutes }} minutes, and there are no
      right or wrong answers.
    {% endblocktranslate %}
  </p>
  {% if form.scale.instructions %}<p>{{ form.scale.instructions }}</p>{% endif %}
  {% if form.errors %}
    <p class="banner danger" role="alert">{% translate "Some questions still need an answer. They are marked below." %}</p>
  {% endif %}
  <form method="post" autocomplete="off">
    {% for item, field in form.questions %}
      <fieldset class="card question{% if field.errors %} invalid{% endif %}">
        <legend>
          <span class="position">
            {% blocktranslate trimmed with number=forloop.counter total=form.scale.items|length %}
              Question {{ number }} of {{ total }}
            {% endblocktranslate %}
            {% if not item.is_scored %}· {% translate "you may skip it" %}{% endif %}
          </span>
          <span class="stem">{{ item.stem }}</span>
          {{ item.text }}
        </legend>
        {% for choice in field %}
          <label class="option">{{ choice.tag }} {{ choice.choice_label }}</label>
        {% endfor %}
        {% if field.errors %}<p class="errorlist">{% translate "Choose one of the answers." %}</p>{% endif %}
        {% if item.min_risk_value is not None %}
          {% include "patient_links/crisis_numbers.html" %}
          {% include "assessments/safety_notice.html" %}
        {% endif %}
      </fieldset>
    {% endfor %}
    <button class="button">{% translate "Send my answers" %}</button>
  </form>
  <p class="credit">{{ form.scale.name }}. {{ form.scale.credit }}</p>
{% endblock %}
