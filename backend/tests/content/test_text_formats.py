import pytest
from django.conf import settings
from django.core.exceptions import ValidationError

from apps.content.admin.formulas import MAX_DEPTH, format_formula, parse_formula
from apps.content.admin.numbers import format_parameter_value, parse_number, parse_parameter_value
from apps.content.directory import read_content_directory


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("651,69", 651.69),
        ("651.69", 651.69),
        (" 1 250,50 € ", 1250.5),
        ("1\u202f250,5\u00a0Euros", 1250.5),
        ("0.125", 0.125),
        ("1,125", 1.125),
        ("-3", -3),
    ],
)
def test_number_is_read_as_typed(text, expected):
    assert parse_number(text) == expected


@pytest.mark.parametrize(
    "text", ["abc", "1.250", "1,2,3", "12 34", "1e5", "NaN", "10 %", "9" * 400]
)
def test_unclear_number_is_refused(text):
    with pytest.raises(ValidationError):
        parse_number(text)


def test_percentage_is_stored_as_an_exact_fraction():
    assert parse_number("59,85 %", is_ratio=True) == 0.5985


def test_ratio_without_its_percent_sign_is_refused():
    with pytest.raises(ValidationError, match="pourcentage"):
        parse_number("0,5", is_ratio=True)


@pytest.mark.parametrize("is_ratio", [False, True])
@pytest.mark.parametrize("value", [0, 1200, 0.0000045, [5], [1.5, 33100], [[1, 2], [3.25, 4]]])
def test_parameter_value_round_trips(value, is_ratio):
    text = format_parameter_value(value, is_ratio=is_ratio)

    assert parse_parameter_value(text, is_ratio=is_ratio) == value


def test_formula_is_written_with_french_headings():
    formula = {"cases": [{"when": {"any": ["a", "b"]}, "then": "1.0"}], "otherwise": "0.0"}

    assert format_formula(formula).replace("\u00a0", " ").splitlines() == [
        "Si :",
        "    Une de ces conditions :",
        "        a",
        "        b",
        "Alors : 1.0",
        "Sinon : 0.0",
    ]


def test_headings_ignore_case_and_spacing():
    text = "toutes ces conditions:\n\ta\n\n\tDÉCIDÉ PAR L'ORGANISME : Au cas par cas."

    assert parse_formula(text) == {"all": ["a", {"undecided": "Au cas par cas."}]}


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("Si : a\nAlors : b", "Sinon"),
        ("Alors : b", "Il manque une ligne"),
        ("Toutes ces conditions :\na", "Il manque un calcul"),
        ("a +\nb", "en trop"),
        ("Si :\n  a\n  b\nAlors : c\nSinon : d", "un seul calcul"),
    ],
)
def test_malformed_outline_names_its_cause(text, message):
    with pytest.raises(ValidationError, match=message):
        parse_formula(text)


def test_formula_depth_limit():
    def build_text(depth):
        headings = [f"{' ' * index}Une de ces conditions :" for index in range(depth - 1)]
        return "\n".join([*headings, f"{' ' * depth}a"])

    assert "any" in parse_formula(build_text(MAX_DEPTH))
    with pytest.raises(ValidationError, match="niveaux"):
        parse_formula(build_text(MAX_DEPTH + 1))


def test_every_formula_of_the_repository_round_trips():
    snapshot = read_content_directory(settings.CONTENT_DIRECTORY)
    formulas = [
        rule["formula"]
        for section in ("ruleGroups", "benefits")
        for item in snapshot[section].values()
        for rule in item["rules"].values()
    ]

    assert [parse_formula(format_formula(formula)) for formula in formulas] == formulas
