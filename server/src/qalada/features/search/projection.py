from math import asinh, degrees, radians, tan

# A map tile is 256 points wide, so a cell is 64.
CELLS_PER_TILE = 4


def compute_mercator_y(lat: float) -> float:
    """Return the Mercator ordinate of `lat`, in degrees of longitude.

    The projection is conformal, so within a city the plane distance between two points
    `(lng, y)` is proportional to the distance on the ground, and a GiST index can sort by it.
    """
    return degrees(asinh(tan(radians(lat))))


def compute_cell_size(zoom: int) -> float:
    """Return the side of a cluster's grid cell at `zoom`, in degrees of longitude."""
    return 360 / (1 << zoom) / CELLS_PER_TILE
