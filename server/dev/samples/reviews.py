from random import Random
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from dev.samples.context import SampleContext
from dev.samples.files import read_csv_rows, read_toml_items
from qalada.features.reviews.ratings import recount_ratings
from qalada.features.reviews.rules import REPORT_THRESHOLD
from qalada.features.reviews.schemas import ReviewInput
from qalada.features.reviews.service import report_review, save_review
from qalada.models.review import Review, ReviewStatus

AGE_RANGE_HOURS = (2, 180 * 24)


def list_other_user_ids(context: SampleContext) -> list[UUID]:
    """Return the accounts that author no review in reviews.toml."""
    authors = {item["author"] for item in read_toml_items("reviews")}
    return [account.id for email, account in context.accounts.items() if email not in authors]


async def load_generated_reviews(connection: AsyncConnection, context: SampleContext) -> None:
    """Insert `review_count` reviews for each organization, seeded by its name.

    `save_review` runs several queries for each review, so these use one bulk insert.
    """
    texts = read_csv_rows("review_texts")
    user_ids = list_other_user_ids(context)
    rows = []
    for organization in read_csv_rows("organizations"):
        generator = Random(organization["name"])
        review_count = int(organization["review_count"])
        candidates = [text for text in texts if text["category"] in ("", organization["category"])]
        authors = generator.sample(user_ids, review_count)
        for user_id, text in zip(authors, generator.sample(candidates, review_count), strict=True):
            created_at = context.get_past_time(generator.uniform(*AGE_RANGE_HOURS))
            rows.append(
                {
                    "organization_id": context.organization_ids[organization["name"]],
                    "user_id": user_id,
                    "stars": int(text["stars"]),
                    "text": text["text"],
                    "status": ReviewStatus.VISIBLE,
                    "created_at": created_at,
                    "updated_at": created_at,
                }
            )
    await connection.execute(insert(Review), rows)
    await recount_ratings(connection, list(context.organization_ids.values()))


async def load_written_reviews(connection: AsyncConnection, context: SampleContext) -> None:
    reporter_ids = list_other_user_ids(context)[:REPORT_THRESHOLD]
    for item in read_toml_items("reviews"):
        organization_id = context.organization_ids[item["organization"]]
        review = await save_review(
            connection,
            context.create_past_runtime(item["age_hours"]),
            context.accounts[item["author"]].id,
            ReviewInput(organization_id=organization_id, stars=item["stars"], text=item["text"]),
        )
        if item.get("is_reported"):
            for reporter_id in reporter_ids:
                await report_review(connection, context.runtime, reporter_id, review.id)
