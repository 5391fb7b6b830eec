import io

import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl import load_workbook

from qalada.features.imports import errors, tables
from qalada.features.imports.cells import escape_formulas, unescape_formulas
from qalada.features.imports.columns import ADDRESS_LAYOUT, ORGANIZATION_LAYOUT
from tests.support.imports import build_workbook

EXPECTED_CELLS = {"name": "Берёзка", "address": "Абая, 5"}


def open_table(content):
    return tables.open_table(content, ORGANIZATION_LAYOUT)


@pytest.mark.parametrize(
    ("text", "encoding"),
    [
        ('name,address\nБерёзка,"Абая, 5"', "utf_8"),
        ('"name","address"\r\n"Берёзка","Абая, 5"\r\n', "utf_8_sig"),
        ("АДРЕС;Название *\r\nАбая, 5;Берёзка\r\n", "cp1251"),
        ("Атауы\tМекенжай\r\nБерёзка\tАбая, 5\r\n", "utf_16"),
        ("sep=;\nname;address;\r Берёзка ;Абая, 5;\r;;\r", "utf_8"),
        ("name;address\nБерёзка;Абая, 5\nname;address\n", "utf_8"),
    ],
)
def test_csv_spelling_gives_the_same_cells(text, encoding):
    assert [row.cells for row in open_table(text.encode(encoding)).read_rows()] == [EXPECTED_CELLS]


@pytest.mark.parametrize(
    "content",
    [
        '\nСправочник\nname,address\n\nА,"первая\nвторая"\nБ,адрес'.encode(),
        build_workbook(
            Cover=[["Титульный лист"]],
            Data=[
                [],
                [None, "Справочник"],
                [None, "name", "address"],
                [],
                [None, "А"],
                [None, "Б"],
            ],
        ),
    ],
    ids=["csv", "xlsx"],
)
def test_rows_have_the_numbers_that_a_spreadsheet_shows(content):
    assert [row.number for row in open_table(content).read_rows()] == [5, 6]


def test_short_utf_8_file_is_not_read_as_windows_1251():
    [row] = open_table("name,address\nЖК Manhattan,1".encode()).read_rows()

    assert row.cells["name"] == "ЖК Manhattan"


def test_file_with_openstreetmap_headers_is_an_address_table():
    content = b"addr:street\taddr:housenumber\t@lat\t@lon\nA\t1\t51.1\t71.4"

    [row] = tables.open_table(content, ADDRESS_LAYOUT).read_rows()

    assert row.cells == {"street": "A", "house": "1", "lat": "51.1", "lng": "71.4"}


def test_numeric_cells_keep_their_digits():
    content = build_workbook(Data=[["Код", "Телефон", "Широта"], [7, 87172000001, 51.1282]])

    [row] = open_table(content).read_rows()

    assert row.cells == {"external_id": "7", "phones": "87172000001", "lat": "51.1282"}


def test_unknown_column_and_second_table_are_warnings():
    rows = [["name", "address", "Заметки"], ["А", "Б"]]

    issues = open_table(build_workbook(First=rows, Second=rows)).header_issues

    assert [issue.message.ru.split("»")[0] for issue in issues] == [
        "Столбец «Заметки",
        "Лист «Second",
    ]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"", errors.MissingHeaderError),
        (b"name,city\nA,B", errors.MissingHeaderError),
        (b"name,address\n\n", errors.EmptyTableError),
        ("name,address,Адрес\nA,B,C".encode(), errors.DuplicateColumnError),
        (b"PK\x03\x04 truncated", errors.UnreadableFileError),
        (bytes(range(255)), errors.UnreadableFileError),
    ],
)
def test_unusable_file_names_its_cause(content, expected_error):
    with pytest.raises(expected_error):
        open_table(content)


def test_unclosed_quote_names_its_row():
    with pytest.raises(errors.MalformedCsvError) as error:
        open_table(b'name,address\nA,B\n"C,D\nE,F')

    assert error.value.message.ru.startswith("Строка 3:")


def test_workbook_with_a_cell_in_the_far_corner_is_refused():
    workbook = load_workbook(io.BytesIO(build_workbook(Data=[["name", "address"], ["А", "Б"]])))
    workbook.active["XFD1048576"] = "x"
    output = io.BytesIO()
    workbook.save(output)

    with pytest.raises(errors.OversizedWorkbookError):
        open_table(output.getvalue())


def test_file_at_the_row_limit_is_accepted():
    assert open_table(b"name,address\n" + b"A,B\n" * 500_000).row_count == 500_000


@given(st.text("'\"=+-@;,\t\n a"))
def test_formula_escaping_is_reversible(text):
    assert unescape_formulas(escape_formulas(text)) == text


def test_workbook_is_read_from_any_working_directory(tmp_path, monkeypatch):
    (tmp_path / "python_calamine.py").touch()
    monkeypatch.chdir(tmp_path)

    assert open_table(build_workbook(Data=[["name", "address"], ["А", "Б"]])).row_count == 1
