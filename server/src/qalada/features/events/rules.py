from calendar import SATURDAY
from datetime import datetime, time, timedelta, tzinfo

from qalada.core.errors import InvalidFieldsError
from qalada.core.language import Message
from qalada.core.validation_messages import INCOMPLETE_POSITION
from qalada.features.events.schemas import EventCreate, EventPeriod

END_BEFORE_START = Message(
    ru="Окончание должно быть позже начала.",
    kk="Аяқталу уақыты басталу уақытынан кейін болуы керек.",
)


def get_day_start(moment: datetime, city_timezone: tzinfo) -> datetime:
    return datetime.combine(moment.astimezone(city_timezone).date(), time.min, city_timezone)


def get_day_end(moment: datetime, city_timezone: tzinfo) -> datetime:
    return get_day_start(moment, city_timezone) + timedelta(days=1)


def get_period_bounds(
    period: EventPeriod, now: datetime, city_timezone: tzinfo
) -> tuple[datetime, datetime | None]:
    """Return what remains of `period` as a half-open interval. None means no upper bound."""
    match period:
        case EventPeriod.ANY:
            return now, None
        case EventPeriod.TODAY:
            return now, get_day_end(now, city_timezone)
        case EventPeriod.WEEKEND:
            today = get_day_start(now, city_timezone)
            saturday = today + timedelta(days=SATURDAY - today.weekday())
            return max(now, saturday), saturday + timedelta(days=2)


def validate_event(event: EventCreate) -> None:
    """Check the rules that span several fields."""
    if event.ends_at and event.ends_at <= event.starts_at:
        raise InvalidFieldsError({"endsAt": END_BEFORE_START})
    if (event.lat is None) != (event.lng is None):
        raise InvalidFieldsError({"lat" if event.lat is None else "lng": INCOMPLETE_POSITION})
