{% for paragraph in paragraphs %}
  {% if paragraph.is_heading %}<h3>{{ paragraph.text }}</h3>{% else %}<p>{{ paragraph.text }}</p>{% endif %}
{% endfor %}
