"""Cash desk activity: receipts and invoices by desk, operator and hour."""
