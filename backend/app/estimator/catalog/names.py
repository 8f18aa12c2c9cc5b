"""Turns USDA descriptions into text that users see."""


def format_source(description: str) -> str:
    return f"USDA data for {description.lower()}"
