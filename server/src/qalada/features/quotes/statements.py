"""The reads of quote samples. Each period ends at the symbol's latest sample, not at the clock.

Parameters: `symbols`; `window`, the period of the change; `duration` and `interval_count`, the
period of the chart and the number of intervals between its points.
"""

from sqlalchemy import (
    ARRAY,
    Double,
    Integer,
    Interval,
    Text,
    bindparam,
    cast,
    func,
    select,
    true,
    union_all,
)

from qalada.models.quote import QuoteSample

symbols = (
    func.unnest(bindparam("symbols", type_=ARRAY(Text))).table_valued("symbol").render_derived()
)
has_symbol = QuoteSample.symbol == symbols.c.symbol
samples = select(QuoteSample.at, QuoteSample.value).where(has_symbol).correlate_except(QuoteSample)

latest = samples.order_by(QuoteSample.at.desc()).limit(1).lateral("latest")

# The reference is the sample closest to the window's start, the earlier one on a tie. The latest
# sample is excluded: after a gap it would be its own reference, and a jump would read as 0%.
window_start = latest.c.at - bindparam("window", type_=Interval)
neighbors = union_all(
    samples.where(QuoteSample.at <= window_start).order_by(QuoteSample.at.desc()).limit(1),
    samples.where(QuoteSample.at > window_start, QuoteSample.at < latest.c.at)
    .order_by(QuoteSample.at)
    .limit(1),
).lateral("neighbors")
reference = (
    select(neighbors)
    .order_by(func.abs(func.extract("epoch", neighbors.c.at - window_start)), neighbors.c.at)
    .limit(1)
    .correlate_except(neighbors)
    .lateral("reference")
)

# A chart takes the sample in effect at each of a few evenly spaced times, one index lookup each.
is_in_range = QuoteSample.at >= latest.c.at - bindparam("duration", type_=Interval)
earliest = samples.where(is_in_range).order_by(QuoteSample.at).limit(1).lateral("earliest")
interval_count = bindparam("interval_count", type_=Integer)
steps = func.generate_series(0, interval_count).table_valued("number").render_derived()
step_fraction = cast(steps.c.number, Double) / interval_count
step_time = earliest.c.at + func.interval_mul(latest.c.at - earliest.c.at, step_fraction)
step_sample = (
    samples.where(QuoteSample.at <= step_time)
    .order_by(QuoteSample.at.desc())
    .limit(1)
    .lateral("step_sample")
)
points = (
    select(step_sample)
    .select_from(steps.join(step_sample, true()))
    .distinct()
    .correlate_except(steps, step_sample)
    .lateral("points")
)
chart = (
    select(
        func.array_agg(points.c.at).aggregate_order_by(points.c.at).label("point_times"),
        func.array_agg(points.c.value).aggregate_order_by(points.c.at).label("point_values"),
    )
    .correlate_except(points)
    .lateral("chart")
)
extremes = (
    select(
        func.min(QuoteSample.value).label("minimum"), func.max(QuoteSample.value).label("maximum")
    )
    .where(has_symbol, is_in_range)
    .correlate_except(QuoteSample)
    .lateral("extremes")
)

CHANGE_STATEMENT = (
    select(
        symbols.c.symbol,
        latest.c.at,
        latest.c.value,
        reference.c.at.label("reference_at"),
        reference.c.value.label("reference_value"),
    )
    .join_from(symbols, latest, true())
    .outerjoin(reference, true())
)
SPARKLINE_STATEMENT = (
    CHANGE_STATEMENT.join_from(symbols, earliest, true())
    .join_from(symbols, chart, true())
    .add_columns(chart.c.point_values)
)
HISTORY_STATEMENT = SPARKLINE_STATEMENT.join_from(symbols, extremes, true()).add_columns(
    chart.c.point_times, extremes.c.minimum, extremes.c.maximum
)
