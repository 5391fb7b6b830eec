from qalada.core.schemas import ResponseModel


class EditorSummary(ResponseModel):
    pending_media_count: int
    reported_media_count: int
    reported_review_count: int
    stale_office_count: int
    draft_news_count: int
    draft_event_count: int
    untranslated_category_count: int
