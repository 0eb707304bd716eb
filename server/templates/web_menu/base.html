<!doctype html>
<html lang="{{ strings.language_code }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<meta name="theme-color" content="#C41E3A" media="(prefers-color-scheme: light)">
<meta name="theme-color" content="#A11228" media="(prefers-color-scheme: dark)">
<link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include "web_menu/mark.svg" %}{% endfilter %}">
{% block head %}{% endblock %}
<style>{{ crate::web_menu::STYLESHEET|safe }}</style>
</head>
<body>
<header class="cover">
  {% block cover %}{% endblock %}
  <nav class="languages" aria-label="{{ strings.language_switch }}">
    {%- for link in language_links %}
    <a href="{{ link.url }}" lang="{{ link.strings.language_code }}" title="{{ link.strings.language_name }}"
      {%- if link.strings.language_code == strings.language_code %} aria-current="true"{% endif %}>{{ link.strings.language_abbreviation }}</a>
    {%- endfor %}
  </nav>
</header>
<main>{% block main %}{% endblock %}</main>
<footer>{% include "web_menu/mark.svg" %}<p><b>Piyola</b>{{ strings.tagline }}</p></footer>
</body>
</html>
