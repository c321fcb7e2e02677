{% extends "core/page.html" %}
{% load i18n static %}
{% block head %}<link rel="stylesheet" href="{% static 'records/anamnesis.css' %}">{% endblock %}
{% block content %}
  {% if is_for_child %}
    <h1>{% blocktranslate with name=patient.first_name %}A little about <em>{{ name }}</em>{% endblocktranslate %}</h1>
  {% else %}
    <h1>{% blocktranslate with name=patient.first_name %}A little about you, <em>{{ name }}</em>{% endblocktranslate %}</h1>
  {% endif %}
  <p class="secondary">
    {% blocktranslate trimmed with psychologist=account.name %}
      Your answers help {{ psychologist }} prepare, and are protected by professional secrecy.
      It takes about 10 minutes. Skip whatever you would rather say in person.
    {% endblocktranslate %}
  </p>
  {% if form.errors %}
    <div class="banner danger" role="alert">
      {% translate "Almost there. Your answers were kept; check these and send again:" %}
      <ul>
        {% for field in form %}
          {% if field.errors %}<li><a href="#question-{{ field.name }}">{{ field.label }}</a></li>{% endif %}
        {% endfor %}
      </ul>
    </div>
  {% endif %}
  <form method="post" autocomplete="off">
    {# As the form's default button, it keeps the keyboard's Enter key from consuming the link halfway. #}
    <button disabled hidden></button>
    {% for title, fields in form.get_bound_sections %}
      <section class="card">
        <h2>{{ title }}</h2>
        {% for field in fields %}{% include "records/anamnesis_question.html" %}{% endfor %}
      </section>
    {% endfor %}
    {% include "records/anamnesis_help.html" %}
    <button class="button">{% translate "Send my answers" %}</button>
  </form>
{% endblock %}
