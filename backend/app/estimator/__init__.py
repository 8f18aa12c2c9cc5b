"""Nutrition estimates from a description or a photo, as pure functions."""
