-- Up Migration

ALTER TABLE planned_routes
  ADD COLUMN stops json NOT NULL DEFAULT '[]',
  ADD COLUMN avoid text[] NOT NULL DEFAULT '{}',
  ADD COLUMN preference text NOT NULL DEFAULT 'safer' CHECK (preference IN ('safer', 'fastest'));
