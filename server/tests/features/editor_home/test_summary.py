from datetime import timedelta

from sqlalchemy import update

from qalada.models.category import Category
from tests.support.events import create_event
from tests.support.media import create_approved_media, create_media
from tests.support.news import create_article
from tests.support.organizations import create_category, create_organization, post_review
from tests.support.rates import create_office
from tests.support.responses import get_json


async def get_nonzero_counts(editor):
    summary = get_json(await editor.get("/editor/summary"))
    return {name: count for name, count in summary.items() if count}


async def test_only_drafts_are_counted(editor):
    for status in ("draft", "published"):
        await create_article(editor, status=status)
        await create_event(editor, status=status)

    assert await get_nonzero_counts(editor) == {"draftNewsCount": 1, "draftEventCount": 1}


async def test_moderation_queues_are_counted(editor, user, sign_in):
    await create_media(user)
    item = await create_approved_media(user, editor)
    review = await post_review(user, await create_organization(editor))
    for index in range(3):
        reporter = await sign_in(f"reporter{index}@example.com")
        await reporter.post(f"/media/{item['id']}/reports")
        await reporter.post(f"/reviews/{review['id']}/reports")

    assert await get_nonzero_counts(editor) == {
        "pendingMediaCount": 1,
        "reportedMediaCount": 1,
        "reportedReviewCount": 1,
    }


async def test_stale_office_is_counted(editor, clock):
    await create_office(editor)
    clock.advance(timedelta(hours=25))

    assert await get_nonzero_counts(editor) == {"staleOfficeCount": 1}


async def test_untranslated_category_is_counted(editor, runtime):
    await create_category(editor)
    async with runtime.database.begin() as connection:
        await connection.execute(update(Category).values(needs_translation=True))

    assert await get_nonzero_counts(editor) == {"untranslatedCategoryCount": 1}
