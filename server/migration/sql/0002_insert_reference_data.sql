-- icon is a MaterialCommunityIcons name.
INSERT INTO categories (id, position, icon, names) VALUES
    ('uzbek', 0, 'rice', '{"kaa": "Milliy taǵamlar", "uz": "Milliy taomlar", "ru": "Узбекская", "en": "Uzbek"}'),
    ('teahouse', 1, 'tea', '{"kaa": "Shayxana", "uz": "Choyxona", "ru": "Чайхана", "en": "Teahouse"}'),
    ('grill', 2, 'grill', '{"kaa": "Kábap", "uz": "Kabob", "ru": "Шашлычная", "en": "Grill"}'),
    ('cafe', 3, 'coffee', '{"kaa": "Kafe", "uz": "Kafe", "ru": "Кафе", "en": "Café"}'),
    ('fast-food', 4, 'hamburger', '{"kaa": "Fastfud", "uz": "Fastfud", "ru": "Фастфуд", "en": "Fast food"}'),
    ('bakery', 5, 'bread-slice', '{"kaa": "Nanbayxana", "uz": "Novvoyxona", "ru": "Пекарня", "en": "Bakery"}'),
    ('european', 6, 'silverware-fork-knife', '{"kaa": "Evropa taǵamları", "uz": "Yevropa taomlari", "ru": "Европейская", "en": "European"}'),
    ('asian', 7, 'noodles', '{"kaa": "Aziya taǵamları", "uz": "Osiyo taomlari", "ru": "Азиатская", "en": "Asian"}'),
    ('fish', 8, 'fish', '{"kaa": "Balıq", "uz": "Baliq", "ru": "Рыба", "en": "Fish"}'),
    ('dessert', 9, 'cupcake', '{"kaa": "Desertler", "uz": "Shirinliklar", "ru": "Десерты", "en": "Desserts"}');

INSERT INTO cities (id, position, lat, lng, names) VALUES
    ('tashkent', 0, 41.3111, 69.2797, '{"kaa": "Tashkent", "uz": "Toshkent", "ru": "Ташкент", "en": "Tashkent"}'),
    ('samarkand', 1, 39.6542, 66.9597, '{"kaa": "Samarqand", "uz": "Samarqand", "ru": "Самарканд", "en": "Samarkand"}'),
    ('bukhara', 2, 39.7747, 64.4286, '{"kaa": "Buxara", "uz": "Buxoro", "ru": "Бухара", "en": "Bukhara"}'),
    ('khiva', 3, 41.3783, 60.3639, '{"kaa": "Xiywa", "uz": "Xiva", "ru": "Хива", "en": "Khiva"}'),
    ('nukus', 4, 42.4600, 59.6166, '{"kaa": "Nókis", "uz": "Nukus", "ru": "Нукус", "en": "Nukus"}'),
    ('andijan', 5, 40.7821, 72.3442, '{"kaa": "Ándijan", "uz": "Andijon", "ru": "Андижан", "en": "Andijan"}'),
    ('namangan', 6, 40.9983, 71.6726, '{"kaa": "Namangan", "uz": "Namangan", "ru": "Наманган", "en": "Namangan"}'),
    ('fergana', 7, 40.3864, 71.7864, '{"kaa": "Ferǵana", "uz": "Fargʻona", "ru": "Фергана", "en": "Fergana"}'),
    ('kokand', 8, 40.5286, 70.9425, '{"kaa": "Qoqan", "uz": "Qoʻqon", "ru": "Коканд", "en": "Kokand"}'),
    ('margilan', 9, 40.4711, 71.7247, '{"kaa": "Marǵılan", "uz": "Margʻilon", "ru": "Маргилан", "en": "Margilan"}'),
    ('urgench', 10, 41.5500, 60.6333, '{"kaa": "Úrgenish", "uz": "Urganch", "ru": "Ургенч", "en": "Urgench"}'),
    ('karshi', 11, 38.8606, 65.7891, '{"kaa": "Qarshı", "uz": "Qarshi", "ru": "Карши", "en": "Karshi"}'),
    ('shahrisabz', 12, 39.0578, 66.8342, '{"kaa": "Shahrisabz", "uz": "Shahrisabz", "ru": "Шахрисабз", "en": "Shahrisabz"}'),
    ('termez', 13, 37.2242, 67.2783, '{"kaa": "Termiz", "uz": "Termiz", "ru": "Термез", "en": "Termez"}'),
    ('navoi', 14, 40.1039, 65.3688, '{"kaa": "Nawayı", "uz": "Navoiy", "ru": "Навои", "en": "Navoi"}'),
    ('jizzakh', 15, 40.1158, 67.8422, '{"kaa": "Jizzaq", "uz": "Jizzax", "ru": "Джизак", "en": "Jizzakh"}'),
    ('gulistan', 16, 40.4897, 68.7842, '{"kaa": "Gúlistan", "uz": "Guliston", "ru": "Гулистан", "en": "Gulistan"}'),
    ('nurafshon', 17, 41.0422, 69.3578, '{"kaa": "Nurafshan", "uz": "Nurafshon", "ru": "Нурафшан", "en": "Nurafshon"}'),
    ('muynak', 18, 43.7683, 59.0214, '{"kaa": "Moynaq", "uz": "Moʻynoq", "ru": "Муйнак", "en": "Muynak"}');
