"""Writes the bundled public holidays. From the project's root, with the `holidays` package installed:

    python scripts/holiday_data.py
"""

import json
from datetime import date
from pathlib import Path

import holidays

YEARS = range(2020, 2036)
TARGET = Path("backend/src/holidays/holidays.json")


def days_of(country: str, category: str) -> list[tuple[date, str]]:
    # English is "en_US" for a country with another language, and the default elsewhere.
    language = "en_US" if "en_US" in holidays.country_holidays(country).supported_languages else None
    found = holidays.country_holidays(country, years=YEARS, categories=category, language=language)
    return [(day, name) for day in found for name in found.get_list(day)]


def india_also() -> list[tuple[date, str]]:
    """Days on which Indian courts close, but which the package calls optional or lacks."""
    optional = [(day, name) for day, name in days_of("IN", "optional") if name.startswith(("Holi", "Ram Navami"))]
    return optional + [(date(year, 4, 14), "Ambedkar Jayanti") for year in YEARS]


def line_of(country: str) -> str:
    dates_by_name: dict[str, list[str]] = {}
    for day, name in sorted(set(days_of(country, "public") + (india_also() if country == "IN" else []))):
        dates_by_name.setdefault(name, []).append(day.isoformat())
    return f'"{country}":' + json.dumps(dates_by_name, ensure_ascii=False, separators=(",", ":"))


countries = sorted(holidays.list_supported_countries(include_aliases=False))
TARGET.write_text("{\n" + ",\n".join(map(line_of, countries)) + "\n}\n", encoding="utf-8")
