{% extends "web_menu/base.html" %}

{% macro icon(name) %}<svg class="icon" aria-hidden="true"><use href="#{{ name }}-icon"/></svg>{% endmacro %}

{% block head %}
<title>{{ restaurant.name }} · {{ strings.menu }}</title>
<meta name="description" content="{{ strings.menu }} · {{ category_name }} · {{ address }}">
<link rel="canonical" href="{{ public_url }}/r/{{ restaurant.id }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Piyola">
<meta property="og:title" content="{{ restaurant.name }}">
<meta property="og:description" content="{{ strings.menu }} · {{ category_name }} · {{ address }}">
<meta property="og:url" content="{{ public_url }}/r/{{ restaurant.id }}">
{%- if let Some(photo_id) = restaurant.photos.0.first() %}
<meta property="og:image" content="{{ public_url }}/photos/{{ photo_id }}/medium.jpg">
<meta name="twitter:card" content="summary_large_image">
{%- endif %}
{% endblock %}

{% block cover %}
{%- if let Some(photo_id) = restaurant.photos.0.first() %}
<img src="/photos/{{ photo_id }}/medium.jpg" alt="">
{%- else %}
{% include "web_menu/mark.svg" %}
{%- endif %}
{% endblock %}

{% block main %}
{% include "web_menu/icons.svg" %}
<h1>{{ restaurant.name }}</h1>
<p class="facts secondary">
  {%- if restaurant.rating_count > 0 %}
  <b class="rating">{{ icon("star") }} {{ restaurant.rating_tenths / 10 }}.{{ restaurant.rating_tenths % 10 }}</b>
  {%- endif %}
  {{ strings.format_review_count(*restaurant.rating_count) }} · {{ category_name }}
</p>
<p class="address">{{ icon("pin") }}<span>{{ address }}</span></p>
{%- if let Some(description) = restaurant.description %}
<details>
  <summary><b>{{ strings.about }}</b>{{ icon("chevron") }}</summary>
  <p class="description">{{ description }}</p>
</details>
{%- endif %}

{%- if let Some(today) = days.get(*today_index) %}
<details>
  <summary><b>{{ strings.today }}</b><span class="intervals">{{ today.hours }}</span>{{ icon("chevron") }}</summary>
  <table aria-label="{{ strings.hours }}">
    {%- for day in days %}
    <tr{% if loop.index0 == today_index %} aria-current="date"{% endif %}><th scope="row">{{ day.name }}</th><td class="intervals">{{ day.hours }}</td></tr>
    {%- endfor %}
  </table>
</details>
{%- else %}
<p class="facts secondary">{{ strings.hours_unknown }}</p>
{%- endif %}

<div class="actions">
  {%- if let (Some(lat), Some(lng)) = (restaurant.lat, restaurant.lng) %}
  <a href="https://yandex.uz/maps/?rtext=~{{ lat }},{{ lng }}&amp;rtt=auto" aria-label="{{ strings.directions }}: {{ strings.yandex_maps }}">{{ icon("directions") }}{{ strings.yandex_maps }}</a>
  <a href="https://www.google.com/maps/dir/?api=1&amp;destination={{ lat }},{{ lng }}" aria-label="{{ strings.directions }}: {{ strings.google_maps }}">{{ icon("directions") }}{{ strings.google_maps }}</a>
  {%- endif %}
  {%- if let Some(phone) = restaurant.phone %}
  <a href="tel:{{ phone }}">{{ icon("phone") }}{{ strings.call }}</a>
  {%- endif %}
</div>

<div class="notices">
  {%- if let Some(percent) = restaurant.service_charge_percent %}
  <span class="badge">{{ strings.service_charge }} {{ percent }}%</span>
  {%- endif %}
  <a href="{{ app_url }}">{{ icon("star") }}{{ strings.rate_in_app }}</a>
</div>

{%- if sections.len() > 1 %}
<nav class="sections" aria-label="{{ strings.menu }}">
  {%- for section in sections %}
  <a href="#section-{{ loop.index }}">{{ section.title }}</a>
  {%- endfor %}
</nav>
{%- endif %}

{%- for section in sections %}
<section id="section-{{ loop.index }}">
  <h2>{{ section.title }}</h2>
  <ul>
    {%- for item in section.items %}
    <li{% if !item.available %} class="unavailable"{% endif %}>
      <div>
        <h3>{{ item.name }}</h3>
        {%- if let Some(description) = item.description %}
        <p class="description secondary">{{ description }}</p>
        {%- endif %}
        <p class="amounts secondary">
          <b>{{ strings.format_price(*item.price_uzs) }}</b>
          {%- if let Some(weight) = strings.format_weight(item) %}<span>{{ weight }}</span>{% endif %}
          {%- if !item.available %}<span class="badge">{{ strings.unavailable }}</span>{% endif %}
        </p>
      </div>
      {%- if let Some(photo_id) = item.photo %}
      <a href="/photos/{{ photo_id }}/large.jpg"><img src="/photos/{{ photo_id }}/small.jpg" loading="lazy" alt="{{ strings.photo }}"></a>
      {%- endif %}
    </li>
    {%- endfor %}
  </ul>
</section>
{%- else %}
<p class="empty secondary">{{ strings.empty_menu }}</p>
{%- endfor %}
{% endblock %}
