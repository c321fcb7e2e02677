{% extends "account_data/base.html" %}
{% load i18n %}
{% block head %}
  {{ block.super }}
  {% if export.is_in_progress %}<meta http-equiv="refresh" content="5">{% endif %}
{% endblock %}
{% block content %}
  <h1>{% translate "Your <em>data</em>" %}</h1>
  <p class="secondary">{{ user.name }} · {{ user.owner_email }}</p>
  {% for message in messages %}
    <p class="banner{% if message.level_tag == 'error' %} danger{% endif %}" role="alert">{{ message }}</p>
  {% endfor %}

  <section class="card">
    {% if export.is_in_progress %}
      <h2>{% translate "Preparing your file" %}</h2>
      <progress max="100" value="{{ export.progress_percent }}" aria-label="{% translate 'Preparing your file' %}"></progress>
      <p class="secondary">{% translate "It can take a few minutes. This page updates by itself." %}</p>
    {% elif export.file %}
      <h2>{% translate "Your export is ready" %}</h2>
      <p class="secondary">
        {% blocktranslate trimmed with size=export.file.byte_count|filesizeformat %}
          {{ size }}, available until {{ export_deadline }}. The file has no password: keep it where only you can open it.
        {% endblocktranslate %}
      </p>
      <a class="button" href="{% url 'my-data-download' %}">{% translate "Download the file" %}</a>
      <form method="post" action="{% url 'my-data-export' %}">
        {% csrf_token %}
        <button class="button secondary">{% translate "Prepare a new file" %}</button>
      </form>
    {% else %}
      <h2>{% translate "Export everything" %}</h2>
      <p class="secondary">{% translate "One ZIP file with each patient’s record, the signed documents, the invoices and all your data." %}</p>
      {% if export %}<p class="banner danger">{% translate "The last export failed. Your data is safe; please try again." %}</p>{% endif %}
      <form method="post" action="{% url 'my-data-export' %}">
        {% csrf_token %}
        <button class="button">{% translate "Prepare my file" %}</button>
      </form>
    {% endif %}
  </section>

  <section class="card">
    {% if purge_deadline %}
      <h2>{% translate "Deletion scheduled" %}</h2>
      <p class="banner danger">
        {% blocktranslate trimmed with deadline=purge_deadline %}
          Your account and all its data will be erased for good on {{ deadline }}.
        {% endblocktranslate %}
      </p>
      <form method="post" action="{% url 'my-data-cancel-deletion' %}">
        {% csrf_token %}
        <button class="button secondary">{% translate "Keep my account" %}</button>
      </form>
    {% else %}
      <h2>{% translate "Delete the account" %}</h2>
      <p class="secondary">{% translate "Everything is erased for good after 14 days. Until then, you can change your mind." %}</p>
      <a class="button danger" href="{% url 'my-data-deletion' %}">{% translate "Delete my account" %}</a>
    {% endif %}
  </section>

  <form method="post" action="{% url 'my-data-sign-out' %}">
    {% csrf_token %}
    <button class="button plain">{% translate "Sign out" %}</button>
  </form>
{% endblock %}
