{% extends "core/page.html" %}
{% load i18n static %}
{% block head %}
  <link rel="stylesheet" href="{% static 'documents/document.css' %}">
  <script src="{% static 'documents/signature.js' %}" defer></script>
{% endblock %}
{% block content %}
  <h1>{% translate "Read <em>and sign</em>" %}</h1>
  <p class="secondary">
    {% blocktranslate trimmed with author=content.author_name signer=patient.contact_name %}
      {{ author }} has sent this document for {{ signer }} to sign.
    {% endblocktranslate %}
  </p>
  <article class="card document">
    <h2>{{ content.title }}</h2>
    {% include "documents/paragraphs.html" with paragraphs=content.paragraphs %}
    {% if content.recording_clause %}
      <section class="clause">
        {% include "documents/paragraphs.html" with paragraphs=content.recording_clause %}
      </section>
    {% endif %}
    <p>{{ content.dateline }}</p>
    <footer>
      <strong>{{ content.author_name }}</strong>
      <span>{{ content.author_registration }}</span>
      <small class="secondary">{{ content.signature_statement }}</small>
    </footer>
  </article>

  {# The fragment brings a refused form into view, below the long text. #}
  <form id="signature" class="card" method="post" action="#signature" novalidate>
    {# A disabled default button keeps the keyboard's Enter key from signing. #}
    <button disabled hidden></button>
    <h2>{% translate "Your signature" %}</h2>
    {% if document.has_recording_clause %}
      <fieldset class="field">
        <legend>{% translate "Recording of the sessions and use of artificial intelligence, as described above" %}</legend>
        {% for option in form.recording_answer %}
          <label class="option">{{ option.tag }} {{ option.choice_label }}</label>
        {% endfor %}
        {{ form.recording_answer.errors }}
      </fieldset>
    {% endif %}
    <div class="field">
      <label for="{{ form.signer_name.id_for_label }}">{% translate "Your full name" %}</label>
      {{ form.signer_name }}
      {{ form.signer_name.errors }}
    </div>
    <p class="secondary notice">
      {% if document.template == "contract" %}
        {% translate "By signing, you agree to this contract and accept your typed name as your electronic signature." %}
      {% else %}
        {% translate "By signing, you only confirm that you received this document. You then get its PDF." %}
      {% endif %}
      {% translate "Your name, the time and your IP address are recorded." %}
    </p>
    <button class="button">{% translate "Sign document" %}</button>
    <details>
      <summary>{% translate "I do not want to sign" %}</summary>
      <p class="secondary notice">{% translate "Type your name above to decline. This link then stops working." %}</p>
      <button class="button danger" name="is_declined" value="true">{% translate "Decline document" %}</button>
    </details>
  </form>
{% endblock %}
