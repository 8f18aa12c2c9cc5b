"""Sharing today's meals with friends. `visibility` holds the rule that the other modules use."""
