/**
 * This server's place among those that share the database. The `checkpoints` table names the
 * owner of each site. Subclasses say how a server is known to be alive.
 */
export class Seat {
  /** Whether other servers can use this database, and whether any does now. */
  isShared = false;
  hasPeers = false;

  constructor(db, serverNo) {
    this.db = db;
    this.serverNo = serverNo;
  }

  /** A write on behalf of the sites that this server owns. */
  transaction(work) {
    return this.db.transaction().execute(work);
  }

  /** Claims a site that has no owner. `serverNo` is its owner, or undefined if it is deleted. */
  claimSite(siteId) {
    const { serverNo } = this;
    return this.transaction(async (trx) => {
      const newCheckpoint = trx
        .selectFrom('sites')
        .select((eb) => ['id', eb.lit(serverNo).as('no'), eb.lit(0).as('a'), eb.lit(0).as('b')])
        .where('id', '=', siteId);
      const claimed = await trx
        .insertInto('checkpoints')
        .columns(['siteId', 'serverNo', 'sealedSeq', 'stateSeq'])
        .expression(newCheckpoint)
        .onConflict((conflict) =>
          conflict
            .column('siteId')
            .doUpdateSet({ serverNo })
            .where('checkpoints.serverNo', 'is', null),
        )
        .returning('serverNo')
        .executeTakeFirst();
      if (claimed) return { claimed: true, serverNo };
      const owned = await trx
        .selectFrom('checkpoints')
        .select('serverNo')
        .where('siteId', '=', siteId)
        .executeTakeFirst();
      return { claimed: false, serverNo: owned?.serverNo };
    });
  }

  releaseSite(siteId) {
    return this.transaction((trx) =>
      trx.updateTable('checkpoints').set({ serverNo: null }).where('siteId', '=', siteId).execute(),
    );
  }

  async siteIdsWhere(comparison) {
    const rows = await this.db
      .selectFrom('checkpoints')
      .select('siteId')
      .where('serverNo', comparison, this.serverNo)
      .execute();
    return rows.map(({ siteId }) => siteId);
  }

  sitesElsewhere() {
    return this.siteIdsWhere('!=');
  }
}
