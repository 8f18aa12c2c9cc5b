"""Training targets and their losses."""

from dataclasses import dataclass

import torch
from torch import Tensor
from torch.nn import functional

from tools.photo_model.dataset import IGNORED_CELL, Dataset
from tools.photo_model.network import Outputs

LABEL_SMOOTHING = 0.05
PRESENCE_LOSS_WEIGHT = 0.4
NON_FOOD_LOSS_WEIGHT = 3
KCAL_LOSS_WEIGHT = 3
CELL_LOSS_WEIGHT = 3


@dataclass
class Targets:
    """A batch of rows of the `Dataset` fields with the same names."""

    main_labels: Tensor
    presence: Tensor
    presence_weights: Tensor
    is_food: Tensor
    log_kcal: Tensor

    def mix_pairs(self, share: float) -> "Targets":
        """Return the targets of each photo after `share` of it is replaced by the previous one."""
        return Targets(
            self.main_labels.lerp(self.main_labels.roll(1, 0), share),
            self.presence.maximum(self.presence.roll(1, 0)),
            self.presence_weights.minimum(self.presence_weights.roll(1, 0)),
            self.is_food.maximum(self.is_food.roll(1, 0)),
            torch.full_like(self.log_kcal, torch.nan),
        )


def select_targets(dataset: Dataset, rows: Tensor) -> Targets:
    return Targets(
        dataset.main_labels[rows],
        dataset.presence[rows],
        dataset.presence_weights[rows],
        dataset.is_food[rows],
        dataset.log_kcal[rows],
    )


def compute_image_loss(outputs: Outputs, targets: Targets, label_foods: Tensor) -> Tensor:
    """A label that accepts several foods is scored by the sum of their probabilities."""
    log_probabilities = outputs.main_food.float().log_softmax(dim=1)
    label_probabilities = log_probabilities.exp() @ label_foods.T
    main_loss = -(targets.main_labels * (label_probabilities + 1e-9).log()).sum(dim=1)
    smoothing_loss = -log_probabilities.mean(dim=1) * targets.main_labels.sum(dim=1)
    presence_loss = functional.binary_cross_entropy_with_logits(
        outputs.presence.float(), targets.presence, targets.presence_weights, reduction="none"
    ).sum(dim=1)
    food_loss = functional.binary_cross_entropy_with_logits(
        outputs.is_food[:, 0].float(), targets.is_food, reduction="none"
    ) * (targets.is_food + NON_FOOD_LOSS_WEIGHT * (1 - targets.is_food))
    kcal_loss = ~targets.log_kcal.isnan() * functional.smooth_l1_loss(
        outputs.log_kcal[:, 0].float(), targets.log_kcal.nan_to_num(), reduction="none", beta=0.2
    )
    return (
        main_loss.lerp(smoothing_loss, LABEL_SMOOTHING)
        + PRESENCE_LOSS_WEIGHT * presence_loss
        + food_loss
        + KCAL_LOSS_WEIGHT * kcal_loss
    ).mean()


def compute_cell_loss(outputs: Outputs, cells: Tensor) -> Tensor:
    """Ignored cells count as 0, so a batch without masks has a finite loss."""
    cell_losses = functional.cross_entropy(
        outputs.cells.float(), cells, ignore_index=IGNORED_CELL, reduction="none"
    )
    return CELL_LOSS_WEIGHT * cell_losses.mean()
