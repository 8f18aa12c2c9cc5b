from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class VendorModel(BaseModel):
    """The fields that this server reads from one of Apple's or Google's camelCase JSON bodies."""

    model_config = ConfigDict(alias_generator=to_camel, extra="ignore", hide_input_in_errors=True)
