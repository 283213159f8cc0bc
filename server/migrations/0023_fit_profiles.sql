CREATE TABLE fit_profiles (
  user_id bigint PRIMARY KEY REFERENCES users,
  size_preferences jsonb NOT NULL,
  reference_measurements jsonb NOT NULL
);
