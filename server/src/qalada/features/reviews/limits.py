from datetime import timedelta

from qalada.core.language import Message
from qalada.features.rate_limits.service import RateLimit

REVIEW_LIMIT = RateLimit(
    name="reviews",
    max_count=50,
    window=timedelta(days=1),
    message=Message(
        ru="Можно отправить не больше {max_count} отзывов в сутки.",
        kk="Тәулігіне ең көбі {max_count} пікір жіберуге болады.",
    ),
)
# Reports of reviews and of media share this limit.
REPORT_LIMIT = RateLimit(
    name="reports",
    max_count=50,
    window=timedelta(days=1),
    message=Message(
        ru="Можно отправить не больше {max_count} жалоб в сутки.",
        kk="Тәулігіне ең көбі {max_count} шағым жіберуге болады.",
    ),
)
