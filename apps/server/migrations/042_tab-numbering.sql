-- Up Migration

-- Posts whose sync points use version 1 of the tab's event numbering. Converting them takes the
-- tab parser, so the server does that after the migrations, and removes each converted post here.
CREATE TABLE pending_tab_upgrades (post_id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE);

INSERT INTO pending_tab_upgrades SELECT id FROM posts WHERE tab_sync_points <> '[]';
