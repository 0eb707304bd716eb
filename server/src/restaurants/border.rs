//! A coarse outline of Uzbekistan. It catches misplaced pins and is no statement on borders.

/// Latitude and longitude in degrees.
type Point = (f64, f64);

/// About 15 km, which covers what the outline's straight edges cut off.
const MARGIN_DEGREES: f64 = 0.15;

/// Clockwise from the north-western corner.
#[rustfmt::skip]
const MAINLAND: &[Point] = &[
    // Kazakhstan
    (45.00, 56.00), (45.60, 58.60), (44.40, 61.10), (43.50, 62.00), (43.65, 63.30), (43.55, 64.50),
    (43.73, 64.95), (43.30, 65.55), (42.88, 65.80), (43.00, 66.10), (42.00, 66.00), (41.88, 66.53),
    (41.17, 66.72), (41.18, 67.95), (41.03, 68.15), (40.67, 68.10), (40.58, 68.60), (40.95, 68.58),
    (41.38, 69.05), (41.67, 69.62), (41.80, 70.10), (42.08, 70.35), (42.30, 70.95),
    // Kyrgyzstan
    (42.18, 71.27), (41.55, 70.20), (41.42, 70.72), (41.20, 70.85), (41.15, 71.35), (41.35, 71.45),
    (41.56, 71.65), (41.20, 72.00), (41.05, 72.40), (40.85, 73.15), (40.55, 72.72), (40.42, 72.40),
    (40.20, 71.90), (40.15, 71.70), (40.30, 71.30),
    // Tajikistan
    (40.20, 70.62), (40.40, 70.38), (40.73, 70.70), (41.03, 70.43), (40.78, 70.00), (40.60, 69.70),
    (40.77, 69.38), (40.55, 69.25), (40.20, 69.32), (40.17, 68.85), (39.88, 68.85), (39.55, 68.50),
    (39.62, 67.70), (39.52, 67.42), (39.22, 67.40), (39.00, 67.70), (39.00, 68.13), (38.50, 68.08),
    (38.20, 68.38), (37.92, 68.25), (37.50, 67.85),
    // Afghanistan
    (37.18, 67.78), (37.18, 67.25), (37.38, 67.00),
    // Turkmenistan
    (37.36, 66.53), (38.00, 66.65), (38.25, 65.60), (38.95, 64.17), (39.40, 63.50), (39.97, 62.45),
    (41.10, 61.90), (41.20, 61.20), (41.22, 60.50), (41.40, 60.08), (41.80, 60.15), (42.20, 59.98),
    (42.32, 59.35), (42.78, 58.60), (42.63, 58.15), (42.17, 57.80), (42.15, 57.35), (41.88, 56.97),
    (41.27, 57.05), (41.32, 56.00),
];
const SOKH_EXCLAVE: &[Point] = &[(40.15, 71.05), (39.95, 71.22), (39.88, 71.08)];
const SHOHIMARDON_EXCLAVE: &[Point] = &[(40.02, 71.78), (39.98, 71.85), (39.93, 71.76)];

pub fn is_in_uzbekistan(lat: f64, lng: f64) -> bool {
    let point = (lat, lng);
    [MAINLAND, SOKH_EXCLAVE, SHOHIMARDON_EXCLAVE]
        .into_iter()
        .any(|polygon| {
            contains_point(polygon, point)
                || list_edges(polygon).any(|edge| measure_distance(edge, point) <= MARGIN_DEGREES)
        })
}

fn list_edges(polygon: &[Point]) -> impl Iterator<Item = (Point, Point)> {
    let vertices = polygon.iter().copied();
    vertices.clone().zip(vertices.cycle().skip(1))
}

/// Even-odd rule, with a ray from the point to the east.
fn contains_point(polygon: &[Point], (lat, lng): Point) -> bool {
    let crossed_edges =
        list_edges(polygon).filter(|&((start_lat, start_lng), (end_lat, end_lng))| {
            let fraction = (lat - start_lat) / (end_lat - start_lat);
            (start_lat > lat) != (end_lat > lat)
                && lng < start_lng + fraction * (end_lng - start_lng)
        });
    crossed_edges.count() % 2 == 1
}

/// Returns the planar distance in degrees from `point` to the nearest point of the edge.
fn measure_distance((start, end): (Point, Point), point: Point) -> f64 {
    let edge = (end.0 - start.0, end.1 - start.1);
    let offset = (point.0 - start.0, point.1 - start.1);
    let projection = (offset.0 * edge.0 + offset.1 * edge.1) / (edge.0.powi(2) + edge.1.powi(2));
    let fraction = projection.clamp(0.0, 1.0);
    (offset.0 - fraction * edge.0).hypot(offset.1 - fraction * edge.1)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn border_towns_are_inside() {
        let towns = [
            ("Termez", 37.22, 67.28),
            ("Khiva", 41.38, 60.36),
            ("Andijan", 40.78, 72.34),
            ("Sokh", 39.96, 71.13),
            ("Shohimardon", 39.98, 71.81),
            ("Khanabad", 40.80, 73.00),
            ("Quvasoy", 40.30, 71.98),
            ("Bekabad", 40.22, 69.27),
            ("Sariosiyo", 38.41, 67.96),
            ("Khojeli", 42.41, 59.45),
            ("Muynak", 43.77, 59.02),
            ("Chimgan", 41.55, 70.02),
        ];
        for (name, lat, lng) in towns {
            assert!(is_in_uzbekistan(lat, lng), "{name}");
        }
    }

    #[test]
    fn cities_of_neighbouring_countries_are_outside() {
        let cities = [
            ("Dushanbe", 38.56, 68.78),
            ("Khujand", 40.28, 69.62),
            ("Shymkent", 42.32, 69.59),
            ("Ashgabat", 37.96, 58.33),
            ("Bishkek", 42.87, 74.59),
            ("Mazar-i-Sharif", 36.71, 67.11),
        ];
        for (name, lat, lng) in cities {
            assert!(!is_in_uzbekistan(lat, lng), "{name}");
        }
    }

    #[test]
    fn swapped_coordinates_are_outside() {
        assert!(!is_in_uzbekistan(69.28, 41.31));
    }
}
