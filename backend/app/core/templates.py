"""Jinja2 templates for mail and public pages. HTML templates escape every value."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

_environment = Environment(
    loader=PackageLoader("app"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_template(template_name: str, **values: object) -> str:
    return _environment.get_template(template_name).render(values)
