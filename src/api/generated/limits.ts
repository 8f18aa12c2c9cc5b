// Generated from openapi.json by `npm run generate:api`. Do not edit.

export const limits = {
  "FoodAddition": {
    "name": {
      "maxLength": 200,
      "minLength": 1
    },
    "resolvedText": {
      "maxLength": 500
    }
  },
  "FoodUpdate": {
    "name": {
      "maxLength": 200,
      "minLength": 1
    },
    "amount": {
      "maximum": 100000,
      "minimum": 0.001
    },
    "unit": {
      "maxLength": 40,
      "minLength": 1
    }
  },
  "GuideInputs": {
    "heightCm": {
      "maximum": 250,
      "minimum": 100
    },
    "weightKg": {
      "maximum": 400,
      "minimum": 20
    }
  },
  "HandleLookup": {
    "handle": {
      "maxLength": 20,
      "minLength": 3,
      "pattern": "^[a-z0-9_]+$"
    }
  },
  "KnownFood": {
    "name": {
      "maxLength": 200,
      "minLength": 1
    },
    "amount": {
      "maximum": 100000,
      "minimum": 0.001
    },
    "unit": {
      "maxLength": 40,
      "minLength": 1
    },
    "grams": {
      "maximum": 1000000,
      "minimum": 0.001
    },
    "units": {
      "maxItems": 12
    }
  },
  "ManualEntry": {
    "name": {
      "maxLength": 200,
      "minLength": 1
    },
    "foods": {
      "maxItems": 50
    }
  },
  "MealAnswer": {
    "answer": {
      "maxLength": 200,
      "minLength": 1
    }
  },
  "MealDescription": {
    "text": {
      "maxLength": 500,
      "minLength": 3
    }
  },
  "MealUpdate": {
    "name": {
      "maxLength": 200,
      "minLength": 1
    },
    "portionFactor": {
      "maximum": 10,
      "minimum": 0.1
    }
  },
  "NewKnownMeal": {
    "localTime": {
      "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"
    },
    "name": {
      "maxLength": 200,
      "minLength": 1
    },
    "foods": {
      "maxItems": 50
    }
  },
  "NewPhotoMeal": {
    "localTime": {
      "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"
    },
    "note": {
      "maxLength": 200,
      "minLength": 1
    }
  },
  "NewReport": {
    "details": {
      "maxLength": 1000
    }
  },
  "NewTextMeal": {
    "localTime": {
      "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"
    },
    "text": {
      "maxLength": 500,
      "minLength": 3
    }
  },
  "NewWeight": {
    "weightKg": {
      "maximum": 400,
      "minimum": 20
    },
    "note": {
      "maxLength": 200
    }
  },
  "NutrientsInput": {
    "kcal": {
      "maximum": 100000,
      "minimum": 0
    },
    "proteinG": {
      "maximum": 25000,
      "minimum": 0
    },
    "carbsG": {
      "maximum": 25000,
      "minimum": 0
    },
    "fatG": {
      "maximum": 25000,
      "minimum": 0
    },
    "fiberG": {
      "maximum": 25000,
      "minimum": 0
    }
  },
  "ProfileUpdate": {
    "handle": {
      "maxLength": 20,
      "minLength": 3,
      "pattern": "^[a-z0-9_]+$"
    }
  },
  "PurchaseSubmission": {
    "receipt": {
      "maxLength": 20000,
      "minLength": 1
    }
  },
  "PushRegistration": {
    "token": {
      "maxLength": 1024,
      "pattern": "^[A-Za-z0-9_:-]+$"
    }
  },
  "ReminderUpdate": {
    "time": {
      "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"
    }
  },
  "SignInVerification": {
    "code": {
      "pattern": "^[0-9]{6}$"
    }
  },
  "UnitOptionInput": {
    "unit": {
      "maxLength": 40,
      "minLength": 1
    },
    "grams": {
      "maximum": 1000000,
      "minimum": 0.001
    }
  },
  "WeightValues": {
    "weightKg": {
      "maximum": 400,
      "minimum": 20
    },
    "note": {
      "maxLength": 200
    }
  }
} as const;
