"""The foods that the estimator knows."""
