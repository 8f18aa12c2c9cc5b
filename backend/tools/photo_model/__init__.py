"""Training tool for the photo model. See docs/photo-model.md."""
