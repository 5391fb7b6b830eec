from math import asinh, degrees, radians, tan


def compute_mercator_y(lat: float) -> float:
    """Return the Mercator ordinate of `lat`, in degrees of longitude.

    The projection is conformal, so within a city the plane distance between two points
    `(lng, y)` is proportional to the distance on the ground, and a GiST index can sort by it.
    """
    return degrees(asinh(tan(radians(lat))))
