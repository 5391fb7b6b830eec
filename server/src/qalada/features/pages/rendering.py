from base64 import b64encode
from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from typing import Annotated

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined
from markupsafe import Markup

from qalada.core.language import Language, parse_accept_language
from qalada.core.settings import Settings
from qalada.features.pages.markdown import extract_description, render_markdown
from qalada.features.pages.texts import MONTHS, TEXTS
from qalada.runtime import CurrentRuntime, RequestLanguage

TEMPLATES = Environment(
    loader=PackageLoader("qalada.features.pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.filters |= {"markdown": render_markdown, "description": extract_description}

STYLES = Markup(TEMPLATES.get_template("styles.css").render())
STYLES_HASH = b64encode(sha256(STYLES.encode()).digest()).decode()
HEADERS = {
    # An editor may link a cover or an image on any site.
    "Content-Security-Policy": f"default-src 'none'; style-src 'sha256-{STYLES_HASH}'; "
    "img-src http: https:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "Vary": "Accept-Language",
}


@dataclass(frozen=True)
class PageRenderer:
    """Renders templates in the language of one request."""

    settings: Settings
    language: Language
    path: str

    def render_page(self, template: str, status_code: int = 200, **values: object) -> HTMLResponse:
        html = TEMPLATES.get_template(template).render(
            language=self.language,
            text={key: message.translate(self.language) for key, message in TEXTS.items()},
            styles=STYLES,
            public_url=self.settings.public_url,
            page_url=self.settings.public_url + self.path,
            contact_email=self.settings.contact_email,
            format_time=self.format_time,
            **values,
        )
        return HTMLResponse(html, status_code, HEADERS)

    def format_time(self, moment: datetime) -> str:
        city_time = moment.astimezone(self.settings.city_timezone)
        month = MONTHS.translate(self.language).split()[city_time.month - 1]
        return f"{city_time.day} {month} {city_time:%Y, %H:%M}"


async def create_renderer(
    request: Request, runtime: CurrentRuntime, header_language: RequestLanguage, lang: str = ""
) -> PageRenderer:
    language = parse_accept_language(f"{lang},{header_language}")
    return PageRenderer(runtime.settings, language, request.url.path)


Renderer = Annotated[PageRenderer, Depends(create_renderer)]
