{% extends "core/page.html" %}
{% load i18n %}
{% block content %}
  {% with content=document.frozen_content %}
    {% if document.signed_at %}
      <h1>{% translate "Document <em>signed</em>" %}</h1>
      <p class="secondary">{% translate "Download your copy and keep it. It is available here for up to 7 days." %}</p>
      <section class="card">
        <h2>{{ content.title }}</h2>
        <div>{{ content.author_name }}</div>
        <div class="secondary">{{ content.author_registration }}</div>
        <a class="button" href="{{ copy_url }}?download">{% translate "Download PDF" %}</a>
      </section>
    {% else %}
      <h1>{% translate "Document <em>declined</em>" %}</h1>
      <p class="card">
        {% blocktranslate trimmed with author=content.author_name %}
          We have told {{ author }} that you did not sign. If something needs to change, ask for a new version.
        {% endblocktranslate %}
      </p>
    {% endif %}
  {% endwith %}
  {% include "patient_links/crisis_numbers.html" %}
{% endblock %}
