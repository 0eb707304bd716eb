{% extends "web_menu/base.html" %}

{% block head %}
<title>{{ strings.not_found_title }} · Piyola</title>
<meta name="robots" content="noindex">
{% endblock %}

{% block cover %}{% include "web_menu/mark.svg" %}{% endblock %}

{% block main %}
<div class="not-found">
  <h1>{{ strings.not_found_title }}</h1>
  <p class="secondary">{{ strings.not_found_hint }}</p>
</div>
{% endblock %}
