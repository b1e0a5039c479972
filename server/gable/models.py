"""Imports every model, so that `metadata` lists every table."""

import gable.alerts.models
import gable.ask.models
import gable.auth.models
import gable.budgets.models
import gable.documents.models
import gable.homes.models
import gable.journeys.models
import gable.partner.models
import gable.professionals.models
import gable.properties.models
import gable.push.models
import gable.rate_limits.models
import gable.social.models
import gable.sync.models
import gable.threads.models
import gable.users.models  # noqa: F401
from gable.database import Base

metadata = Base.metadata
