"""What must hold once the faults have ended. Each function returns the violations."""

from pathlib import Path

from qalada.core.watchdog import DriverConnection
from scripts.workload import RecordKey, Workload

RECORDS_QUERY = """
    SELECT ARRAY['review', email, organization_id::text] AS key, text AS value
    FROM reviews JOIN users ON users.id = user_id
    UNION ALL
    SELECT ARRAY['rate', organization_id::text], sell::integer::text FROM office_rates
    UNION ALL
    SELECT ARRAY['media', email, caption], caption
    FROM media_items JOIN users ON users.id = user_id
"""
WRONG_RATINGS_QUERY = """
    SELECT organizations.id FROM organizations
    LEFT JOIN reviews ON organization_id = organizations.id
    GROUP BY organizations.id
    HAVING rating_sum <> coalesce(sum(stars), 0) OR rating_count <> count(reviews.id)
"""
FILES_QUERY = """
    SELECT 'media/' || id || '/' || name
    FROM media_items, unnest(ARRAY[file_id, thumb_id, original_id]) AS name
    WHERE name IS NOT NULL
"""
UNCONVERTED_VIDEOS_QUERY = "SELECT id FROM media_items WHERE file_id IS NULL"
EXPECTED_OUTCOMES = {"ok", "503", "disconnected"}


def check_outcomes(workload: Workload) -> list[str]:
    kinds = ("review", "rate", "media")
    return [
        f"no {kind} write was acknowledged" for kind in kinds if not workload.outcomes[kind, "ok"]
    ] + [
        f"{write_count} {kind} writes ended with {outcome}"
        for (kind, outcome), write_count in workload.outcomes.items()
        if outcome not in EXPECTED_OUTCOMES
    ]


async def check_records(connection: DriverConnection, workload: Workload) -> list[str]:
    rows = await connection.fetch(RECORDS_QUERY)
    stored_values: dict[RecordKey, str] = {tuple(row["key"]): row["value"] for row in rows}
    violations = [
        f"{key} is {stored_values.get(key)}, expected one of {allowed_values}"
        for key, allowed_values in workload.allowed_values.items()
        if stored_values.get(key) not in allowed_values
    ]
    if duplicate_count := len(rows) - len(stored_values):
        violations.append(f"{duplicate_count} records are duplicates")
    return violations


async def check_ratings(connection: DriverConnection) -> list[str]:
    rows = await connection.fetch(WRONG_RATINGS_QUERY)
    return [f"the rating of {row['id']} differs from a recount" for row in rows]


def list_files(directory: Path) -> set[str]:
    return {str(path.relative_to(directory)) for path in directory.rglob("*") if path.is_file()}


async def check_media(connection: DriverConnection, media_directory: Path) -> list[str]:
    unconverted_videos = await connection.fetch(UNCONVERTED_VIDEOS_QUERY)
    referenced_files = {row[0] for row in await connection.fetch(FILES_QUERY)}
    stored_files = list_files(media_directory)
    return [
        *(f"video {row['id']} is not converted" for row in unconverted_videos),
        *(f"{path} is missing" for path in referenced_files - stored_files),
        *(f"{path} is orphaned" for path in stored_files - referenced_files),
    ]
